import type { ShareResult } from './shareLink';

export async function shareLink(text: string, url: string): Promise<ShareResult> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  try {
    await navigator.share({ text, url });
  } catch (error) {
    const isCanceled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCanceled) throw error;
  }
  return 'dialogShown';
}
