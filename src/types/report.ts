/** In points. */
export const A4 = { width: 595, height: 842, margin: 40 } as const;

export interface PdfDocument {
  title: string;
  /** Without `.pdf`. */
  fileName: string;
  /** Goes at the foot of each page, where the printer can do that. */
  footer: string;
  html: string;
}

export interface SharedFile {
  name: string;
  /** `file:` on a phone, `blob:` in a browser. */
  uri: string;
}

/** `shared` says that the share sheet opened, not that anything was sent. */
export type Delivery = 'shared' | 'downloaded';

export interface Fact {
  label: string;
  value: string;
}
