import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';

import type { Delivery, SharedFile } from '@/types/report';

export async function shareFile({ uri }: SharedFile, type: string): Promise<Delivery> {
  if (Platform.OS === 'android') {
    // The built-in Share drops files on Android.
    await AndroidShare.open({ url: uri, type, failOnCancel: false });
  } else {
    await Share.share({ url: uri });
  }
  return 'shared';
}
