import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import AndroidShare from 'react-native-share';

import { removeSharedFiles } from '@/platform/sharedFiles';
import { confirmClearance, saveAnswers, selectFlags } from '@/store/slices/health';
import { selectActiveProgramme } from '@/store/slices/programme';
import { createReport } from '@/store/slices/report';

import {
  backend,
  device,
  launch,
  press,
  setClock,
  signedInStore,
} from '../../../test/app';
import {
  feedbackRows,
  LONG_NOTE,
  readPdf,
  sidesOfScore,
  withoutSpaces,
} from '../../../test/pdf';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';
import { mapPains, markPain } from '../../../test/record';

const NECK_AND_SHOULDER = [
  painIn('neck', { side: 'right', painType: 'stiff', intensity: 4 }),
  painIn('shoulder', { side: 'right', intensity: 7, triggers: ['sitting'] }),
];

const shareSheet = jest.spyOn(Share, 'share');
const pdfAt = (uri) => readPdf(device.disk.get(uri.replace('file://', '')));
const pdfsOnDisk = () => [...device.disk.keys()].filter((path) => path.endsWith('.pdf'));
const reportOf = async (store) => pdfAt((await store.dispatch(createReport())).uri);

async function tapCreate() {
  launch();
  await press('Report');
  await press('Create PDF');
}

beforeEach(() => {
  jest.clearAllMocks();
  shareSheet.mockResolvedValue({ action: 'sharedAction' });
  Platform.OS = 'ios';
});

test('check 8: PDF export', async () => {
  setClock('2027-03-04T10:00:00');
  const store = await storeWithProgramme({ pains: NECK_AND_SHOULDER, unlocked: true });
  const { exercises } = selectActiveProgramme(store.getState());
  await playSession(store);
  await giveFeedback(store, { painNow: 3 });
  backend.intercept = (request) => request.destroy();

  await tapCreate();
  await screen.findByText(/Your PDF is ready/);

  const url = 'file:///caches/Pain-report-2027-03-04.pdf';
  expect(shareSheet.mock.calls).toEqual([[{ url }]]);
  expect(screen.getByRole('img', { name: /first page/ })).toBeTruthy();
  const { text, pages } = pdfAt(url);
  expect(pages[0].size).toEqual([595, 842]);
  for (const words of [
    'not a diagnosis',
    'No red flags reported',
    'Right cervical pain, with stiffness',
    'ICD-10 M54.2',
    '7/10 on 4 Mar 2027; deep, for about 3 weeks',
    'Worse with: Sitting',
    'Neck and shoulder, same side',
    'Sleep quality Good',
    ...exercises.map(({ title }) => title),
    'Pain over time',
    '4 Mar 2027 3/10',
  ]) {
    expect(text).toContain(words);
  }
  expect(generatePDF.mock.calls[0][0].html).toMatch(/Pain over time.*?<svg.*?<circle/);
  expect(sidesOfScore(pages[0], 7)).toEqual({
    front: 'left of the page',
    back: 'right of the page',
  });
});

test('Android shares the file itself, and a double tap makes one', async () => {
  await storeWithPain();
  launch();
  await press('Report');
  Platform.OS = 'android';
  const button = await screen.findByRole('button', { name: 'Create PDF' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText(/Your PDF is ready/);

  expect(AndroidShare.open.mock.calls).toEqual([
    [{ url: `file://${pdfsOnDisk()[0]}`, type: 'application/pdf', failOnCancel: false }],
  ]);
  expect(shareSheet).not.toHaveBeenCalled();
});

test('says so when the PDF cannot be made or shared, and works at the next try', async () => {
  await storeWithPain();
  generatePDF.mockRejectedValueOnce(new Error('ENOSPC'));
  await tapCreate();
  await screen.findByText(/The PDF could not be made/);
  expect(shareSheet).not.toHaveBeenCalled();

  shareSheet.mockRejectedValueOnce(new Error('No window'));
  await press('Create PDF');
  await screen.findByText(/could not be shared/);

  await press('Create PDF');
  await screen.findByText(/Your PDF is ready/);
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  expect(pdfsOnDisk()).toHaveLength(1);
});

test('someone sent to a doctor part-way through the questions has a report', async () => {
  const store = await signedInStore();
  expect((await reportOf(store)).text).toContain('Red-flag screening is not finished');

  await store.dispatch(
    saveAnswers({ age: 71, 'night-pain': false, fever: true, 'fever-back-pain': true })
  );
  const { text } = await reportOf(store);
  expect(text).toContain('Red flags present: Fever or rigors');
  expect(text).toContain('Advice given: Get medical advice today');
  expect(text).toMatch(
    /Denied Unremitting night pain .* Not answered New or progressive/
  );
  expect(text).toContain('No pain is marked');
  expect(text).toContain('No programme has been started');
});

test('gives the dates on which a flag was raised and cleared, and each pain’s signs', async () => {
  setClock('2027-03-04T10:00:00');
  const knee = painIn('knee-front');
  const store = await storeWithPain({
    pains: [knee],
    answers: { 'weight-loss': true, 'weight-loss-spine': false },
  });
  await store.dispatch(markPain(knee, ['swollen']));
  expect((await reportOf(store)).text).toContain(
    'PRESENT Unexplained weight loss (reported 4 Mar 2027)'
  );

  setClock('2027-03-18T10:00:00');
  const flagIds = selectFlags(store.getState()).map(({ id }) => id);
  await store.dispatch(confirmClearance({ flagIds, examined: false, fresh: {} }));
  const { text } = await reportOf(store);
  expect(text).toMatch(/Cleared Unexplained weight loss \(.*? 18 Mar 2027\)/);
  expect(text).toContain('for about 5 weeks');
  expect(text).toContain('Signs: Swelling');
  expect(text).not.toContain('No red flags');
});

test('prints what was typed as text, and both of a day’s entries', async () => {
  const store = await storeWithPain({ pains: [painIn('calf', { intensity: 7 })] });
  const trigger = '<img src=x onerror=alert(1)>';
  await store.dispatch(
    mapPains([painIn('calf', { intensity: 3, note: LONG_NOTE, triggers: [trigger] })])
  );
  const { text } = await reportOf(store);
  expect(withoutSpaces(text)).toContain(withoutSpaces(LONG_NOTE));
  expect(text).toContain(`Worse with: ${trigger}`);
  expect(text).toMatch(/3\/10 on .*; deep.*Left calf: Dull, deep, 7 of 10/);
});

test.each([0, 1, 400])('makes a short report from %i feedbacks', async (count) => {
  const store = await storeWithProgramme();
  const { id } = selectActiveProgramme(store.getState());
  await store.dispatch((_, __, { db }) => db.write(feedbackRows(count, id)));
  await tapCreate();
  await screen.findByText(/Your PDF is ready/);

  const { text } = pdfAt(pdfsOnDisk()[0]);
  expect(text.match(/\d\/10 Right/g) ?? []).toHaveLength(Math.min(count, 7));
  expect(text).not.toMatch(/NaN|undefined|Invalid/);
  expect(generatePDF.mock.calls[0][0].html).not.toContain('NaN');
});

test('no PDF outlives a sign-out: not one being made, nor one that a kill left', async () => {
  const store = await storeWithPain();
  const removed = new Promise((resolve) => {
    device.beforeWrite = (path) =>
      path.startsWith('/temporary') && resolve(removeSharedFiles());
  });
  await store.dispatch(createReport());
  await removed;
  expect(pdfsOnDisk()).toEqual([]);

  device.disk.set('/temporary/Pain-report-2027-01-01.pdf', Buffer.from('%PDF'));
  await removeSharedFiles();
  expect(pdfsOnDisk()).toEqual([]);
});

describe('mood and self-harm', () => {
  const MOOD =
    /mood|PHQ|GAD|harm(ing)? yourself|self-harm|suicid|R45|mental|worry|felt down|stay safe/i;
  const LOW = { 'phq-interest': 3, 'phq-mood': 3, 'gad-nervous': 3, 'gad-worry': 2 };
  const lastPdf = () => pdfAt(shareSheet.mock.lastCall[0].url).text;

  test('go in only with the tick, but the pause always does', async () => {
    const store = await storeWithPain();
    await store.dispatch(saveAnswers({ ...LOW, 'self-harm': 'thoughts' }));
    await tapCreate();
    await screen.findByText(/Your PDF is ready/);
    expect(screen.queryByText(/Thoughts of self-harm/)).toBeNull();
    expect(lastPdf()).not.toMatch(MOOD);
    expect(lastPdf()).toMatch(/Needs medical review.*Exercise is paused/);

    await press(/^Include mood/, 'checkbox');
    expect(screen.getByText(/Thoughts of self-harm/)).toBeOnTheScreen();
    await press('Create PDF');
    await screen.findByText(/Your PDF is ready/);
    expect(lastPdf()).toMatch(/Red flags present: Thoughts of self-harm.*PHQ-2: mood/);
  });

  test('leave a clearance and a card that they share with something else', async () => {
    const store = await storeWithPain();
    await store.dispatch(
      saveAnswers({
        ...LOW,
        'self-harm': 'thoughts',
        'weight-loss': true,
        'painkiller-days': 25,
      })
    );
    const flagIds = selectFlags(store.getState()).map(({ id }) => id);
    await store.dispatch(
      confirmClearance({ flagIds, examined: true, fresh: {}, selfHarm: 'no' })
    );
    const { text } = await reportOf(store);
    expect(text).not.toMatch(MOOD);
    expect(text).toMatch(/Medical clearance.*weight loss.*painkillers on 25 days/);
  });
});
