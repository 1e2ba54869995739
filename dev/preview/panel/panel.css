.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding-inline: 24px;
  background: #d9e1e4;
  color: #0f172a;
  font: 14px Figtree-Regular;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 10px solid #0f172a;
    border-radius: 52px;
    background: #f8f9fb;
  }
  aside {
    flex: 0 1 620px;
    max-height: 100vh;
    overflow-y: auto;
  }
  h1 {
    margin: 20px 4px 12px;
    font: 20px Figtree-Bold;
  }
  h2 {
    margin: 0;
    color: #58677d;
    font: 12px Figtree-Bold;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }
  .sections {
    columns: 280px;
    column-gap: 12px;
  }
  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 20px;
    background: #fff;
    break-inside: avoid;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 24px;
  }
  select,
  input[type='number'] {
    box-sizing: border-box;
    width: 140px;
    padding: 5px 8px;
    border: 1px solid #8494a7;
    border-radius: 8px;
    background: #fff;
    font: inherit;
  }
  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: #0f766e;
  }
  button {
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: #e6f8f7;
    color: #0f766e;
    font: 14px Figtree-Bold;
    text-align: left;
    cursor: pointer;
  }
  small {
    display: block;
    overflow: hidden;
    color: #58677d;
    font: 12px Figtree-Regular;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  p {
    margin: 0;
    color: #58677d;
    overflow-wrap: anywhere;
  }
  [role='alert'] {
    color: #b91c1c;
  }
  summary {
    cursor: pointer;
  }
  pre {
    font: 12px Figtree-Regular;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}
