function handleSubmit(event) {
  const form = event.target;
  const confirmationDialog = form.querySelector('dialog');
  if (confirmationDialog && !confirmationDialog.open) {
    event.preventDefault();
    confirmationDialog.showModal();
  } else if (form.ariaBusy === 'true') {
    event.preventDefault();
  } else {
    form.ariaBusy = 'true';
  }
}

function clearBusyStates() {
  for (const form of document.forms) {
    form.ariaBusy = null;
  }
}

async function copyLink({ currentTarget: button }) {
  const input = document.getElementById(button.dataset.copySource);
  input.select();
  await navigator.clipboard.writeText(input.value);
  button.textContent = button.dataset.copiedLabel;
}

function validateFileSize({ currentTarget: input }) {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.sizeError : '');
  input.reportValidity();
}

document.addEventListener('submit', handleSubmit);
// The Back button can restore a page as it was while submitting.
window.addEventListener('pageshow', clearBusyStates);
document.querySelector('[data-copy-source]')?.addEventListener('click', copyLink);
document.querySelector('[data-max-bytes]')?.addEventListener('change', validateFileSize);
for (const button of document.querySelectorAll('[data-close-dialog]')) {
  button.addEventListener('click', () => button.closest('dialog').close());
}
