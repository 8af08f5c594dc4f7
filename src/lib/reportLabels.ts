import { formatShortDate, formatTime } from './formatting';
import type { UnsentReport, UnsentReportState } from './report';

interface UnsentReportText {
  title: string;
  message: string;
}

const CODE_COMES_LATER = 'Your code comes once it is sent.';

export function describeUnsentReport(
  report: UnsentReport,
  state: UnsentReportState,
): UnsentReportText {
  switch (state) {
    case 'sending':
      return { title: 'Sending your report', message: CODE_COMES_LATER };
    case 'queued':
      return {
        title: 'Saved on your phone',
        message: `Your report goes when Shoalbook is open and has signal. ${CODE_COMES_LATER}`,
      };
    case 'limitReached': {
      const retryDate = new Date(report.delivery?.nextAttemptAt ?? 0);
      const retryTime = `${formatTime(retryDate)} on ${formatShortDate(retryDate)}`;
      return {
        title: 'Report limit reached, try tomorrow',
        message: `You can send 5 reports in 24 hours. This one is kept on your phone, and goes when Shoalbook is open after ${retryTime}.`,
      };
    }
    case 'retrying':
      return {
        title: 'Saved on your phone',
        message: `Shoalbook is having trouble, and will try again shortly. ${CODE_COMES_LATER}`,
      };
    case 'failed':
      return {
        title: 'Couldn’t send your report',
        message: 'It is kept on your phone. Try again when you’re ready.',
      };
    case 'photoMissing':
      return {
        title: 'A photo is missing',
        message: 'It is no longer on this phone. Try again to send the report without it.',
      };
    case 'rejected':
      return {
        title: 'Shoalbook couldn’t accept this report',
        message: 'It is kept on your phone. Try again, or discard it and write a new one.',
      };
  }
}
