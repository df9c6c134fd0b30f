// Runs in the guest's browser. Without it, or without a clipboard, the buttons stay hidden and the text is selectable.
for (const button of navigator.clipboard ? document.querySelectorAll('[data-copy]') : []) {
  const label = button.lastElementChild;
  const defaultLabel = label.textContent;
  button.hidden = false;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    label.textContent = button.dataset.done;
    setTimeout(() => (label.textContent = defaultLabel), 2000);
  });
}
