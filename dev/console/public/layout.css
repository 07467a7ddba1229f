/* The page's frame. The color variables come from theme/colors.ts. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  scrollbar-width: thin;
}
body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  background: color-mix(in srgb, var(--background), var(--border) 45%);
  color: var(--text);
  font:
    13px/1.4 Inter,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 10px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
header img {
  width: 34px;
  border-radius: 10px;
}
h1 {
  flex: 1;
  margin: 0;
  font-size: 18px;
  font-weight: 600;
}
h1 small {
  margin-left: 6px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
h2 {
  margin: 0 0 8px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

#view-options {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--border);
}
.segments label {
  position: relative;
  padding: 5px 12px;
  border-radius: 8px;
  font-weight: 600;
  cursor: pointer;
}
.segments label:has(:checked) {
  background: var(--card);
}
.segments label:has(:focus-visible) {
  outline: 2px solid var(--primary);
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

main {
  display: flex;
  flex: 1;
  justify-content: center;
  min-height: 0;
}
#stage {
  position: relative;
  flex: 0 1 480px;
  min-width: 300px;
  margin: 16px;
}
#device {
  position: absolute;
  top: 50%;
  left: 50%;
  box-sizing: content-box;
  overflow: hidden;
  border: solid #0b1220;
  border-radius: 34px;
  background: var(--background);
  box-shadow: 0 16px 40px #0b122040;
}
#device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
aside {
  display: flex;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
  padding: 16px;
}
.column.output {
  width: 390px;
}
.column.controls {
  width: 400px;
}

/* A tablet needs the width, so the two columns share one. */
[data-device='tablet'] #stage {
  flex-basis: 1200px;
}
@media (width < 1900px) {
  [data-device='tablet'] aside {
    flex: none;
    flex-direction: column;
  }
  [data-device='tablet'] .column {
    flex: 1;
    width: 380px;
  }
  [data-device='tablet'] .column.controls {
    border-top: 1px solid var(--border);
  }
}

#message {
  position: fixed;
  right: 20px;
  bottom: 20px;
  max-width: 380px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--card);
  font-weight: 600;
}
#message.failure {
  background: var(--error);
}
