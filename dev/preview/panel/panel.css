.preview {
  display: flex;
  flex: 1;
  justify-content: safe center;
  align-items: flex-start;
  gap: 40px;
  padding: 28px;
  overflow: auto;
  background: var(--primarySurface);
  color: var(--textPrimary);
  font:
    14px/20px Onest_400Regular,
    sans-serif;

  h1 {
    color: var(--primary);
    font:
      28px/34px Onest_600SemiBold,
      sans-serif;
  }
  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 6px;
    color: var(--textHeading);
    font:
      16px/22px Onest_600SemiBold,
      sans-serif;
  }
  fieldset:disabled {
    opacity: 0.5;
  }
  ol {
    max-height: 240px;
    overflow: auto;
  }

  .phone-frame {
    flex: none;
    background: var(--white);
    box-shadow:
      0 0 0 10px var(--textHeading),
      0 24px 60px rgb(0 0 0 / 30%);
  }
  .phone-frame.regular {
    width: 390px;
    height: 844px;
    border-radius: 46px;
  }
  .phone-frame.small {
    width: 320px;
    height: 568px;
    border-radius: 6px;
  }

  .column {
    display: grid;
    flex: none;
    gap: 14px;
    grid-template-columns: 340px;
  }
  .card {
    padding: 16px 18px;
    border-radius: 16px;
    background: var(--white);
  }
  .hint {
    color: var(--textSecondary);
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 40px;
  }
  .login {
    min-height: 28px;
  }
  .login span {
    user-select: all;
  }

  .actions {
    display: flex;
    gap: 8px;
    margin: 8px 0 4px;
  }
  .actions button {
    flex: 1;
    height: 42px;
    border-radius: 12px;
    background: var(--surface);
    font-family: Onest_500Medium, sans-serif;
  }
  .actions .primary {
    background: var(--primary);
    color: var(--white);
  }
  button:active {
    opacity: 0.7;
  }

  .choice {
    display: flex;
    padding: 2px;
    border-radius: 10px;
    background: var(--surface);
  }
  .choice button {
    padding: 4px 10px;
    border-radius: 8px;
    color: var(--textSecondary);
    font-size: 13px;
  }
  .choice [aria-pressed='true'] {
    background: var(--white);
    box-shadow: 0 1px 3px rgb(0 0 0 / 18%);
    color: var(--textHeading);
  }

  [type='range'] {
    flex: 1;
    min-width: 0;
    accent-color: var(--primary);
  }
  .slider-value {
    width: 56px;
    color: var(--textSecondary);
    text-align: right;
  }
  [role='switch'] {
    width: 42px;
    height: 24px;
    border-radius: 12px;
    appearance: none;
    cursor: pointer;
    background: radial-gradient(circle, var(--white) 9.5px, transparent 10.5px) left / 24px
      no-repeat var(--borderStrong);
    transition: background 150ms;
  }
  [role='switch']:checked {
    background-color: var(--primary);
    background-position: right;
  }

  .entry {
    display: grid;
    gap: 2px;
    margin-top: 8px;
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--surface);
    overflow-wrap: anywhere;
  }
  .entry strong {
    color: var(--textHeading);
    font:
      14px/20px Onest_600SemiBold,
      sans-serif;
  }
  .entry img {
    max-height: 240px;
    margin: 2px auto 6px;
    border-radius: 8px;
  }
}
