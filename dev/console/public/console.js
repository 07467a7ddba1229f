const BEZEL_WIDTH = 10;
const MESSAGE_DURATION_MS = 4000;

const stage = document.querySelector('#stage');
const deviceFrame = document.querySelector('#device');
const appFrame = deviceFrame.querySelector('iframe');
const viewOptionsForm = document.querySelector('#view-options');
const messageOutput = document.querySelector('#message');
const devices = JSON.parse(stage.dataset.devices);
let messageTimer;

function fitDeviceFrame() {
  const { width, height } = devices[viewOptionsForm.elements.device.value];
  const scale = Math.min(
    1,
    stage.clientWidth / (width + 2 * BEZEL_WIDTH),
    stage.clientHeight / (height + 2 * BEZEL_WIDTH),
  );
  Object.assign(deviceFrame.style, {
    width: `${width}px`,
    height: `${height}px`,
    borderWidth: `${BEZEL_WIDTH}px`,
    transform: `translate(-50%, -50%) scale(${scale})`,
  });
}

function applyViewOptions() {
  const { device, scheme, language } = Object.fromEntries(new FormData(viewOptionsForm));
  // A frame's prefers-color-scheme follows the color-scheme of its parent page.
  Object.assign(document.documentElement.dataset, { device, scheme });
  const appUrl = new URL(stage.dataset.appUrl);
  appUrl.searchParams.set('language', language);
  if (appFrame.src !== appUrl.href) appFrame.src = appUrl.href;
  fitDeviceFrame();
}

function showMessage(text, isFailure = false) {
  Object.assign(messageOutput, {
    value: text,
    hidden: false,
    className: isFailure ? 'failure' : '',
  });
  clearTimeout(messageTimer);
  messageTimer = setTimeout(() => (messageOutput.hidden = true), MESSAGE_DURATION_MS);
}

async function submitAction(form, submitter) {
  const response = await fetch(`/panels/${form.closest('.panel').id}/${form.dataset.action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form, submitter))),
  });
  const { message } = await response.json();
  if (message) showMessage(message, !response.ok);
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  submitAction(event.target, event.submitter).catch((error) => showMessage(error.message, true));
});

document.addEventListener('click', async ({ target }) => {
  if (!target.matches('button.copy')) return;
  await navigator.clipboard.writeText(target.textContent);
  showMessage(`Copied ${target.textContent}`);
});

new EventSource('/panels').addEventListener('message', ({ data }) => {
  const { id, markup } = JSON.parse(data);
  document.getElementById(id).innerHTML = markup;
});

viewOptionsForm.addEventListener('change', applyViewOptions);
new ResizeObserver(fitDeviceFrame).observe(stage);
applyViewOptions();
