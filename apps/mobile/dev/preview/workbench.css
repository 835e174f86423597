:root {
  color-scheme: light dark;
  font: 14px AtkinsonHyperlegibleNext-Regular;
  background: light-dark(#dfe3e1, #1d2528);
}
body {
  margin: 16px;
}
header,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-bottom: 8px;
}
header {
  gap: 16px;
}
h1,
h2 {
  margin: 4px 0;
  font: 16px AtkinsonHyperlegibleNext-Bold;
}
.phones {
  display: flex;
  gap: 16px;
}
.phones section {
  width: min-content;
}
iframe {
  display: block;
  margin-bottom: 12px;
  border: 0;
  outline: 1px solid gray;
}
.tray {
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
.tray li {
  padding: 6px 0;
  border-top: 1px solid gray;
}
