import type { Delivery, SharedFile } from '@/types/report';

/** A browser that has no share sheet, or refuses to open it, saves the file instead. */
export async function shareFile(
  { name, uri }: SharedFile,
  type: string
): Promise<Delivery> {
  const files = [new File([await (await fetch(uri)).blob()], name, { type })];
  const opened =
    navigator.canShare?.({ files }) &&
    (await navigator.share({ files }).then(
      () => true,
      (error: DOMException) => error.name === 'AbortError'
    ));
  if (opened) {
    return 'shared';
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'downloaded';
}
