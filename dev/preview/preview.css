html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

iframe {
  flex: 1;
  width: 100%;
  border: 0;
}

#device-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  max-width: 90vw;
  max-height: 90vh;
  overflow: auto;
  transform: translateX(-50%);
  border-radius: 0 0 8px 8px;
  background: #222e;
  color: white;
  font: 12px/1.5 system-ui;
}

#device-panel summary {
  padding: 0 8px;
  cursor: pointer;
}

#device-panel :is(label, p) {
  display: block;
  margin: 8px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#device-panel a {
  color: lightskyblue;
}
