import type { Paperwork } from '../../src/lib/services';

const PRINT_FRAME_ID = 'printed-page';

export const browserPaperwork: Paperwork = {
  async print(html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, hidden: true, srcdoc: html });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
