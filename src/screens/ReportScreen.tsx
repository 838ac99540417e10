import { useState } from 'react';

import { Button, Card, CheckRow, Notice, Screen, Text } from '@/components/common';
import { PdfPreview } from '@/components/report/PdfPreview';
import { ReportContents } from '@/components/report/ReportContents';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { hasMood } from '@/services/health/mood';
import { selectSharedHealth } from '@/store/slices/health/shared';
import { createReport, share } from '@/store/slices/report';
import type { Delivery, SharedFile } from '@/types/report';

export function ReportScreen() {
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction();
  const [pdf, setPdf] = useState<SharedFile>();
  const [delivery, setDelivery] = useState<Delivery>();
  // Each report is for someone else, so the choice is not remembered.
  const [withMood, setWithMood] = useState(false);
  const canChoose = useAppSelector((state) => hasMood(selectSharedHealth(state, true)));

  function choose(checked: boolean) {
    setWithMood(checked);
    setPdf(undefined);
  }

  const create = () =>
    run(async () => {
      setPdf(undefined);
      setDelivery(undefined);
      const made = await dispatch(createReport({ withMood }));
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
      {canChoose && (
        <Card>
          <CheckRow
            label="Include mood and self-harm answers"
            description="They help a doctor. Without the tick, the PDF leaves out these answers and any advice that came of them."
            checked={withMood}
            onChange={choose}
          />
        </Card>
      )}
      <ReportContents withMood={withMood} />
    </Screen>
  );
}
