import { A4, type SharedFile } from '@/types/report';

const PAGE = { width: '100%', aspectRatio: A4.width / A4.height, border: 0 };

/** A browser with no viewer of its own would download the file again. */
export const PdfPreview = ({ pdf }: { pdf: SharedFile }) =>
  navigator.pdfViewerEnabled ? (
    <iframe title="Your PDF" src={`${pdf.uri}#toolbar=0&view=FitH`} style={PAGE} />
  ) : null;
