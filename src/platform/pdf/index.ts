import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { A4, type PdfDocument } from '@/types/report';
import { withTimeout } from '@/utils/timeout';

import { keepToShare } from '../sharedFiles';

// On iOS a web view that fails never answers.
const PRINT_TIMEOUT_MS = 35_000;

// Android takes its margins from the page's CSS and iOS from `padding`: never from both.
const NO_CSS_MARGINS = '<style>@page { margin: 0 }</style></head>';

export const makePdf = ({ html, fileName }: PdfDocument) =>
  keepToShare(`${fileName}.pdf`, async () => {
    const printing = generatePDF({
      html: Platform.OS === 'ios' ? html.replace('</head>', NO_CSS_MARGINS) : html,
      fileName,
      width: A4.width,
      height: A4.height,
      padding: A4.margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return (await withTimeout(printing, PRINT_TIMEOUT_MS)).filePath;
  });
