.toasts {
  position: fixed;
  inset: 8px 8px auto auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  /* Clear of a screen's back button. */
  width: min(100% - 80px, 350px);
}

.toasts button {
  display: grid;
  gap: 2px;
  padding: 10px 16px;
  border: 0;
  border-radius: 16px;
  background: #1e293b;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #fff;
  font:
    14px/19px system-ui,
    sans-serif;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
  user-select: text;
}
