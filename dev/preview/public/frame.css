* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}

body {
  background: radial-gradient(circle at 50% 40%, #e0e7ff, #f1f5f9 65%);
  color: #0f172a;
  font: 15px/1.4 'Mukta-Regular';
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  padding: 16px;
}

aside {
  display: grid;
  gap: 12px;
  width: 300px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;

  img {
    width: 56px;
  }
}

h1 {
  font: 28px/1.1 'Mukta-ExtraBold';
}

h2 {
  color: #475569;
  font: 12px 'Mukta-ExtraBold';
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

p {
  color: #475569;
  font-size: 14px;
}

a,
code {
  color: #4f46e5;
}

code {
  flex: none;
  font-family: 'Mukta-SemiBold';
  letter-spacing: 0.04em;
}

section {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  padding: 16px;
  border: 1px solid #dbeafe;
  border-radius: 16px;
  background: #fff;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;

  &:active {
    opacity: 0.6;
  }
}

input,
select {
  width: 140px;
  height: 34px;
  padding: 0 8px;
  border: 1px solid #94a3b8;
  border-radius: 8px;
  background: #fff;
}

input[type='url'] {
  flex: 1;
}

input[role='switch'] {
  width: 40px;
  height: 24px;
  border: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 24px no-repeat #94a3b8;
  cursor: pointer;
  transition: background 0.15s;

  &:checked {
    background-color: #4f46e5;
    background-position: right;
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
  text-align: left;
}

.codes .row:first-of-type code {
  font: 28px 'Mukta-ExtraBold';
}

.action {
  height: 34px;
  padding: 0 14px;
  border-radius: 8px;
  background: #eef2ff;
  color: #4338ca;
  font-family: 'Mukta-SemiBold';
}

.phone {
  display: flex;
  flex-direction: column;
  width: 410px;
  height: clamp(660px, 100vh - 32px, 900px);
  overflow: hidden;
  border: 10px solid #0f172a;
  border-radius: 44px;
  background: #0f172a;
  box-shadow:
    0 0 0 2px #475569,
    0 30px 60px -20px #312e8188;

  iframe {
    flex: 1;
    border: 0;
    background: #f8fafc;
  }

  nav {
    display: flex;
    justify-content: space-evenly;
    height: 36px;
    color: #cbd5e1;
    font-size: 14px;
  }
}

.status-bar {
  height: 28px;
  background: radial-gradient(circle, #0f172a 6px, transparent 7px) #4f46e5;
}
