import type { Printable } from '@/reports/page/document';

let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which also saves a PDF, on a hidden frame. */
export async function sharePrintable({ html }: Printable): Promise<void> {
  // Some browsers return from print() while their dialog still needs the frame, so it stays until the next.
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Report', tabIndex: -1 });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  lastFrame = frame;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  // The PDF is named after the top page's title.
  const { title } = document;
  document.title = frame.contentDocument!.title;
  try {
    frame.contentWindow!.print();
  } finally {
    document.title = title;
  }
}
