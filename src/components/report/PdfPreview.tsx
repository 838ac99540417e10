import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { A4, type SharedFile } from '@/types/report';

export function PdfPreview({ pdf }: { pdf: SharedFile }) {
  return (
    <View
      accessible
      role="img"
      aria-label="The first page of your PDF"
      style={styles.page}
    >
      <Pdf
        source={{ uri: pdf.uri }}
        singlePage
        trustAllCerts={false}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A drag over the page scrolls the screen.
  page: { aspectRatio: A4.width / A4.height, pointerEvents: 'box-only' },
  pdf: { flex: 1 },
});
