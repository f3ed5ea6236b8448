import { Share } from 'react-native';

export type ShareResult = 'dialogShown' | 'copied';

export async function shareLink(text: string, url: string): Promise<ShareResult> {
  // Android drops the `url` option, so the link is part of the message.
  await Share.share({ message: `${text}\n${url}` });
  return 'dialogShown';
}
