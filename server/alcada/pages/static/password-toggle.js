for (const button of document.querySelectorAll('.password-toggle')) {
  const input = document.getElementById(button.getAttribute('aria-controls'));

  const setPasswordVisibility = (isVisible) => {
    input.type = isVisible ? 'text' : 'password';
    button.textContent = isVisible ? button.dataset.hideLabel : button.dataset.showLabel;
  };

  button.hidden = false;
  button.addEventListener('click', () => setPasswordVisibility(input.type === 'password'));
  // Browsers keep the value of a submitted text input among their suggestions.
  input.form.addEventListener('submit', () => setPasswordVisibility(false));
}
