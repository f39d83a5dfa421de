// @ts-check

const RECONNECT_DELAY_MS = 2000;

const form = /** @type {HTMLFormElement} */ (document.querySelector('#upload-form'));
const input = /** @type {HTMLInputElement} */ (form.querySelector('input'));
const transferStatus = /** @type {HTMLElement} */ (document.querySelector('#transfer-status'));
const transferProgress = /** @type {HTMLProgressElement} */ (
  transferStatus.querySelector('progress')
);
const transferLabel = /** @type {HTMLElement} */ (transferStatus.querySelector('p'));
const transferErrors = /** @type {HTMLElement} */ (document.querySelector('#transfer-errors'));
const connectionNotice = /** @type {HTMLElement} */ (document.querySelector('#connection-notice'));
const uploadList = /** @type {HTMLElement} */ (document.querySelector('#upload-list'));

/**
 * Resolves to an error message, or to null on success. Each file has its own
 * request, so that one failure does not lose the others.
 * @param {File} file
 * @returns {Promise<string | null>}
 */
async function sendFile(file) {
  if (file.size > Number(form.dataset.maxFileBytes)) {
    return `It is larger than ${form.dataset.maxFileSize}.`;
  }
  const url = `${form.action}?${new URLSearchParams({ name: file.name })}`;
  try {
    const response = await fetch(url, { method: 'POST', body: file, redirect: 'manual' });
    if (response.ok) {
      return null;
    }
    if (response.type === 'opaqueredirect') {
      return 'You are signed out. Reload this page and sign in.';
    }
    if (response.status === 413) {
      return 'It is too large for this server.';
    }
    return 'The server could not store it. Try again.';
  } catch {
    return 'The connection failed. Try again.';
  }
}

/** @param {string} message */
function showTransferError(message) {
  const notice = document.createElement('p');
  notice.className = 'notice error';
  notice.textContent = message;
  transferErrors.append(notice);
  transferErrors.hidden = false;
}

/** @param {BeforeUnloadEvent} event */
function confirmUnload(event) {
  event.preventDefault();
}

/** @param {File[]} files */
async function sendFiles(files) {
  addEventListener('beforeunload', confirmUnload);
  transferStatus.hidden = false;
  transferProgress.max = files.length;
  for (const [index, file] of files.entries()) {
    transferProgress.value = index;
    transferLabel.textContent = `Sending ${index + 1} of ${files.length}: ${file.name}`;
    const errorMessage = await sendFile(file);
    if (errorMessage) {
      showTransferError(`${file.name} was not sent. ${errorMessage}`);
    }
  }
  transferStatus.hidden = true;
  removeEventListener('beforeunload', confirmUnload);
}

/** @param {string} html The list as the server's template rendered and escaped it. */
function replaceUploadList(html) {
  const expandedIds = [...uploadList.querySelectorAll('details[open]')].map(
    (details) => details.id,
  );
  uploadList.innerHTML = html;
  for (const id of expandedIds) {
    document.getElementById(id)?.setAttribute('open', '');
  }
}

function connectSocket() {
  const socket = new WebSocket(`${form.action.replace(/^http/, 'ws')}/live`);
  socket.addEventListener('message', (event) => {
    connectionNotice.hidden = true;
    replaceUploadList(event.data);
  });
  socket.addEventListener('close', (event) => {
    const isSessionEnded = event.code === 1008;
    if (isSessionEnded) {
      return location.reload();
    }
    connectionNotice.hidden = false;
    setTimeout(connectSocket, RECONNECT_DELAY_MS);
  });
}

let pendingTransfers = Promise.resolve();
input.addEventListener('change', () => {
  const files = [...(input.files ?? [])];
  form.reset();
  transferErrors.replaceChildren();
  transferErrors.hidden = true;
  pendingTransfers = pendingTransfers.then(() => sendFiles(files));
});
for (const eventName of ['dragenter', 'dragleave', 'drop']) {
  input.addEventListener(eventName, () =>
    form.classList.toggle('dragging', eventName === 'dragenter'),
  );
}
connectSocket();
