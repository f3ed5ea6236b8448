import type { TFunction } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { createThemedStyles, NO_BREAK_SPACE, RADIUS, SPACING } from '@/theme';
import { formatDate } from '@/utils/formatTime';
import { getEarliestHistoryDate } from '@/utils/historyDays';
import { addDays } from '@/utils/viennaTime';
import { DatePicker } from './DatePicker';

function formatDayLabel(t: TFunction, date: string, today: string): string {
  const shortDate = formatDate(t, date, 'short').replace(' ', NO_BREAK_SPACE);
  if (date === today) return t('history.today', { date: shortDate });
  if (date === addDays(today, -1)) return t('history.yesterday', { date: shortDate });
  return formatDate(t, date, 'weekday');
}

interface DaySelectorProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DaySelector({ date, today, onChange }: DaySelectorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const earliestDate = getEarliestHistoryDate(today);
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        color="accent"
        label={t('history.previousDay')}
        disabled={date === earliestDate}
        onPress={() => onChange(addDays(date, -1))}
      />
      <View style={styles.picker}>
        <DatePicker
          date={date}
          minimumDate={earliestDate}
          maximumDate={today}
          label={formatDayLabel(t, date, today)}
          onChange={onChange}
        />
      </View>
      <IconButton
        icon={ChevronRight}
        color="accent"
        label={t('history.nextDay')}
        disabled={date === today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentContainer,
  },
  picker: { flex: 1 },
}));
