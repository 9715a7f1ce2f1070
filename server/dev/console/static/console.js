const POLL_INTERVAL_MS = 2000;

/** Posts a form as JSON. A form with `data-event-type` is wrapped as a webhook event. */
async function submitForm(event) {
  event.preventDefault();
  const form = event.target;
  const data = Object.fromEntries(new FormData(form, event.submitter));
  const type = form.dataset.eventType;
  const response = await fetch(form.action, {
    method: 'POST',
    body: JSON.stringify(type ? { type, data } : data),
  });
  const output = form.querySelector('output') ?? form.appendChild(document.createElement('output'));
  output.className = response.ok ? 'secondary' : '';
  output.value = response.ok ? 'Done' : (await response.json()).detail;
}

/** Adds new records without replacing the others, which may hold a half-typed reply. */
async function loadNewRecords() {
  const response = await fetch(location.href);
  const page = document.createRange().createContextualFragment(await response.text());
  for (const list of page.querySelectorAll('.records')) {
    const newRecords = [...list.children].filter(({ id }) => !document.getElementById(id));
    document.getElementById(list.id).prepend(...newRecords);
  }
}

document.addEventListener('submit', submitForm);
setInterval(loadNewRecords, POLL_INTERVAL_MS);
