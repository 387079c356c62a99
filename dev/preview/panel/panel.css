.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
  min-width: 0;
  background: #e9ebe8;
  color: #1f2328;
  color-scheme: light;
  font:
    13px/1.4 system-ui,
    sans-serif;

  .phone {
    flex: none;
    width: 360px;
    height: min(760px, 100vh - 52px);
    border: 10px solid #15191a;
    border-radius: 32px;
    background: white;
    color-scheme: light dark;
  }

  .panel {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    gap: 12px 16px;
    overflow-y: auto;
  }

  .switches {
    display: grid;
    gap: 10px;
    width: 290px;
  }

  .paper-roll {
    width: 320px;
  }

  section {
    display: grid;
    gap: 4px;
    padding: 10px 14px;
    border-radius: 12px;
    background: white;
  }

  h2 {
    margin: 0;
    font-size: 14px;
  }

  p {
    margin: 0;
    color: #59636e;
  }

  label,
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 22px;
  }

  .row input,
  code {
    flex: 1;
    min-width: 0;
    overflow-wrap: anywhere;
  }

  input {
    accent-color: #1f6b4f;
  }

  button {
    flex: none;
    padding: 4px 10px;
    border: 1px solid #c9cfd4;
    border-radius: 6px;
    background: #f6f8fa;
    font: inherit;
    cursor: pointer;
  }

  figure {
    display: grid;
    gap: 8px;
    margin: 8px 0;
  }

  img {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    box-shadow: 0 1px 5px #0005;
  }
}
