import type { ShareResult } from './shareLink';

export async function shareLink(text: string, url: string): Promise<ShareResult> {
  try {
    await navigator.share({ text, url });
    return 'dialogShown';
  } catch (error) {
    const isCanceled = error instanceof DOMException && error.name === 'AbortError';
    if (isCanceled) return 'dialogShown';
  }
  // The browser lacks the share dialog or refuses to open it.
  await navigator.clipboard.writeText(url);
  return 'copied';
}
