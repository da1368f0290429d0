body {
  margin: 0;
  background: #d9dadf;
  color: #111;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
#preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
iframe {
  flex: none;
  border: 8px solid #111;
  border-radius: 44px;
  background: #fcfcfc;
}
aside {
  display: grid;
  gap: 10px;
  width: 380px;
  /* It scrolls by itself, so that the phone stays in view. */
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
}
h2 {
  width: 100%;
  margin: 0;
  color: #6c6c70;
  font-size: 11px;
  text-transform: uppercase;
}
p {
  width: 100%;
  margin: 0;
}
label {
  white-space: nowrap;
  margin-right: 6px;
}
button,
select {
  padding: 5px 9px;
  border: 0;
  border-radius: 8px;
  background: #f2f2f7;
  font: inherit;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.5;
}
button.main {
  background: #0761e0;
  color: #fff;
}
button.wide {
  width: 100%;
  text-align: left;
}
[role='alert'] {
  color: #d70015;
}
