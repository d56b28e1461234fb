#panel {
  display: grid;
  gap: 10px;
  width: 400px;

  @media (width >= 1340px) {
    grid-template-columns: 1fr 1fr;
    width: 810px;
  }

  h1 {
    grid-column: 1 / -1;
    display: flex;
    align-items: center;
    gap: 8px;
    margin: 0;
    font-size: 20px;
  }

  h2 {
    margin: 0;
    color: #66564a;
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  section {
    align-content: start;
    display: grid;
    gap: 8px;
    padding: 12px 16px;
    border-radius: 18px;
    background: #fffbf4;
  }

  p {
    margin: 0;
    color: #66564a;
    overflow-wrap: anywhere;
  }

  [role='alert'] {
    color: #b0232b;
  }

  a,
  button,
  select,
  ::file-selector-button {
    padding: 5px 12px;
    border: 1px solid #dfd0bb;
    border-radius: 16px;
    background: #f7efe3;
    color: inherit;
    font: inherit;
    text-align: left;
    text-decoration: none;
    cursor: pointer;
  }

  :is(a, button):hover {
    background: #fae2ce;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    white-space: nowrap;
  }

  input {
    min-width: 0;
    margin: 0;
    accent-color: #a8451a;
    font: inherit;
  }

  code {
    color: #a8451a;
    font-size: 18px;
    font-weight: 700;
    user-select: all;
  }

  a img {
    display: block;
    height: 120px;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 10px;
  }
}
