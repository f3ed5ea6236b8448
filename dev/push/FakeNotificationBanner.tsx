import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Touchable } from '@/components/ui/Touchable';
import type { Services } from '@/services/services';
import { DARK_PALETTE, SPACING, TEXT_VARIANTS, TOUCH_TARGET_SIZE } from '@/theme';
import type { FakePushService } from './FakePushService';
import { pollPushMessages } from './pollPushMessages';
import type { PushMessage } from './pushMessage';

const MAX_VISIBLE_COUNT = 3;

interface FakeNotificationBannerProps {
  push: FakePushService;
  services: Services;
}

/** Stands in for the system's notification banners. Render it after the app, as its sibling. */
export function FakeNotificationBanner({ push, services }: FakeNotificationBannerProps): ReactNode {
  const [messages, setMessages] = useState<PushMessage[]>([]);

  useEffect(
    () => pollPushMessages(services, push, (message) => setMessages((rest) => [message, ...rest])),
    [push, services],
  );

  function dismissMessage(message: PushMessage): void {
    setMessages((current) => current.filter((other) => other !== message));
  }

  if (messages.length === 0) return null;
  return (
    <View role="alert" style={styles.stack}>
      {messages.slice(0, MAX_VISIBLE_COUNT).map((message) => (
        <View key={message.id} style={styles.banner}>
          <Touchable
            testID="fake-notification"
            style={styles.content}
            onPress={() => {
              dismissMessage(message);
              push.tapNotification(message.incidentId);
            }}
          >
            <Text style={styles.origin}>Einsatzblick · simulierte Mitteilung</Text>
            <Text style={styles.title}>{message.title}</Text>
            <Text style={styles.body}>{message.body}</Text>
          </Touchable>
          <Touchable
            aria-label="Mitteilung schließen"
            style={styles.closeButton}
            onPress={() => dismissMessage(message)}
          >
            <X size={20} color={DARK_PALETTE.icon} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: DARK_PALETTE.outline,
    backgroundColor: DARK_PALETTE.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  content: { flex: 1, gap: 2, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  origin: { ...TEXT_VARIANTS.caption, color: DARK_PALETTE.secondaryText },
  title: { ...TEXT_VARIANTS.label, color: DARK_PALETTE.text },
  body: { ...TEXT_VARIANTS.small, color: DARK_PALETTE.text },
  closeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
