import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';

import type { Delivery, PdfFile } from '@/types/report';

export async function sharePdf({ uri }: PdfFile): Promise<Delivery> {
  if (Platform.OS === 'android') {
    // The built-in Share drops files on Android.
    await AndroidShare.open({ url: uri, type: 'application/pdf', failOnCancel: false });
  } else {
    await Share.share({ url: uri });
  }
  return 'shared';
}
