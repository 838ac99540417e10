import type { Delivery, PdfFile } from '@/types/report';

/** A browser that has no share sheet, or refuses to open it, saves the file instead. */
export async function sharePdf({ name, uri }: PdfFile): Promise<Delivery> {
  const pdf = await (await fetch(uri)).blob();
  const files = [new File([pdf], name, { type: pdf.type })];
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
