import { useState } from 'react';

import { Button, Card, Notice, Screen, Text } from '@/components/common';
import { PdfPreview } from '@/components/report/PdfPreview';
import { ReportContents } from '@/components/report/ReportContents';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { createReport, share } from '@/store/slices/report';
import type { Delivery, PdfFile } from '@/types/report';

export function ReportScreen() {
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction();
  const [pdf, setPdf] = useState<PdfFile>();
  const [delivery, setDelivery] = useState<Delivery>();

  const create = () =>
    run(async () => {
      setPdf(undefined);
      setDelivery(undefined);
      const made = await dispatch(createReport());
      setPdf(made);
      setDelivery(await share(made));
    });

  const making = busy && !pdf;
  return (
    <Screen
      title="Report"
      scrollKey={pdf?.uri}
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Button
            label={making ? 'Making your PDF…' : 'Create PDF'}
            icon="file-pdf-box"
            busy={making}
            onPress={create}
          />
        </>
      }
    >
      <Notice tint="go">
        {pdf &&
          delivery &&
          (delivery === 'downloaded'
            ? `Saved to your downloads as ${pdf.name}`
            : 'Your PDF is ready. To share it again, tap Create PDF.')}
      </Notice>
      {pdf ? (
        <Card flush>
          <PdfPreview pdf={pdf} />
        </Card>
      ) : (
        <Text variant="large">
          A summary to give to your doctor, therapist or trainer. It is made on this
          device, and you choose who gets it.
        </Text>
      )}
      <ReportContents />
    </Screen>
  );
}
