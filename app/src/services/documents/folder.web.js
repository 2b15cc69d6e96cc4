const FRAME_ID = 'printed-document';

/** All that the page keeps of a document is the frame it was printed from. */
export async function clearDocuments() {
  document.getElementById(FRAME_ID)?.remove();
}

/** An unseen frame holding this HTML. It outlives print(), which returns at once on phones. */
export async function nextDocument(html) {
  clearDocuments();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  return frame.contentWindow;
}
