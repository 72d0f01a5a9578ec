.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 24px;
  padding: 0 16px;
  background: radial-gradient(circle at 35% 40%, #2d3672, #0d112b 75%);
  color: #eceef8;
  color-scheme: dark;
  font: 14px/20px BricolageGrotesque-Regular;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #05071a;
    border-radius: 32px;
    outline: 1px solid #4a56b0;
  }
  aside {
    display: grid;
    gap: 12px;
    width: 460px;
    max-height: min(860px, 100vh - 32px);
    overflow-y: auto;
  }
  section {
    display: grid;
    gap: 8px;
    padding: 16px;
    border: 1px solid #2d3672;
    border-radius: 16px;
    background: #181d40;
  }
  h1,
  h2,
  p,
  pre {
    margin: 0;
  }
  h1 {
    display: flex;
    align-items: center;
    gap: 8px;
    font: 20px BricolageGrotesque-ExtraBold;
  }
  h2 {
    font: 12px BricolageGrotesque-Bold;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  h2,
  p {
    color: #aeb4d0;
  }
  code,
  pre {
    font:
      12px/17px ui-monospace,
      monospace;
    overflow-wrap: anywhere;
  }
  code {
    user-select: all;
  }
  pre {
    padding: 8px 12px;
    border-radius: 10px;
    background: #0d112b;
    white-space: pre-wrap;
  }
  img {
    width: 48px;
    height: 48px;
    border-radius: 10px;
    object-fit: cover;
  }
  summary,
  label {
    cursor: pointer;
  }
  button,
  ::file-selector-button {
    padding: 8px 14px;
    border: 1px solid #828ab5;
    border-radius: 99px;
    background: none;
    color: inherit;
    cursor: pointer;
  }
  button,
  input,
  ::file-selector-button {
    font: inherit;
  }
  [role='switch'] {
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: #a5d34d;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 10px;
  }
  .chip {
    padding: 4px 8px;
    border-radius: 6px;
    background: #252c5c;
    color: #aeb4d0;
    font: 12px BricolageGrotesque-Bold;
  }
  .role {
    width: 60px;
    text-transform: capitalize;
  }
  .on {
    background: #a5d34d;
    color: #0d112b;
  }
}
