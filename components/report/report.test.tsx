import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { exportReport, previewReport } from '@/lib/contract/reports';
import { dayIn, lastDays, REPORT_SECTIONS } from '@/lib/domain/report';
import { anOrg, fakeApi, renderScreen } from '@/tests/support/app';
import { ReportScreen } from './report-screen';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    write(bytes) {
      mockFiles.set(this.uri, Buffer.from(bytes).toString('latin1'));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const ZONE = 'Pacific/Kiritimati';
const PDF = '%PDF-1.3 \xff\x00';
const URI = 'file:///cache/exports/report.pdf';

beforeEach(async () => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(composeAsync).mockClear();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  mockFiles.clear();
  fakeApi.serve(previewReport, () => fakeApi.refuse('internal', 'No preview'));
  fakeApi.serve(exportReport, () =>
    fakeApi.raw(200, PDF, {
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="report.pdf"',
    }),
  );
  await renderScreen(ReportScreen, [anOrg({ role: 'director', timeZone: ZONE })]);
});

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

test("Export PDF opens the share sheet with the last 30 days of the organization's time zone", async () => {
  await press('Export PDF');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      URI,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(mockFiles.get(URI)).toBe(PDF);
  expect(fakeApi.sent(exportReport).map(({ body }) => body)).toEqual([
    { ...lastDays(30, dayIn(ZONE, new Date())), sections: REPORT_SECTIONS },
  ]);
});

test('E-mail opens the composer with the PDF attached, for the picked date', async () => {
  await screen.findByText('Start date');
  if (Platform.OS === 'android') await press(/^Start date/);
  await act(() =>
    screen
      .UNSAFE_getAllByType(DateTimePicker)[0]
      .props.onValueChange({}, new Date(2025, 2, 9, 23, 30)),
  );
  await press('E-mail');
  await waitFor(() =>
    expect(composeAsync).toHaveBeenCalledWith({
      subject: expect.stringContaining('Security report: Acme, 9 Mar 2025 to'),
      body: expect.any(String),
      attachments: [URI],
    }),
  );
  expect(mockFiles.get(URI)).toBe(PDF);
  expect(fakeApi.sent(exportReport)[0].body.rangeFrom).toBe('2025-03-09');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('with no mail account, E-mail opens the share sheet and says why', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  await press('E-mail');
  await screen.findByText(/No mail account is set up/);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(composeAsync).not.toHaveBeenCalled();
});

test('a refused export shows its cause, and opens nothing', async () => {
  fakeApi.serve(exportReport, () => fakeApi.refuse('rate_limited', 'Too many reports'));
  await press('Export PDF');
  await screen.findByText('Too many reports');
  expect(shareAsync).not.toHaveBeenCalled();
});
