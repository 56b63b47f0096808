/* Imitations of the controls that a phone's system draws. */
[data-destructive="true"] {
  color: light-dark(#c50013, #ff8a84);
}

.tab-bar {
  position: absolute;
  inset-inline: 16px;
  box-sizing: border-box;
  display: flex;
  padding: 4px;
  border: 1px solid light-dark(#fff, #48484a);
  border-radius: 31px;
  background: light-dark(#fffffff2, #242426f2);
  box-shadow: 0 6px 24px #0000001f;
  backdrop-filter: blur(16px);
}
.scroll-edge {
  position: absolute;
  inset: auto 0 0;
  height: 104px;
  background: linear-gradient(transparent, light-dark(#f2f2f7, #000) 60%);
  pointer-events: none;
}
.tab-bar button {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1px;
  border-radius: 27px;
  font: 10px Inter_600SemiBold;
}
.tab-bar [aria-selected="true"] {
  background: light-dark(#e9e9ec, #303033);
  color: light-dark(#0062cc, #409cff);
}

.picker {
  position: relative;
  display: flex;
}
.picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.switch {
  width: 51px;
  height: 31px;
  padding: 2px;
  border-radius: 16px;
  background: light-dark(#e3e3e9, #39393d);
  transition: background 0.2s;
}
.switch::before {
  content: "";
  display: block;
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 2px 5px #0003;
  transition: translate 0.2s;
}
.switch[aria-checked="true"] {
  background: #34c759;
}
.switch[aria-checked="true"]::before {
  translate: 20px;
}

.menu-trigger {
  pointer-events: auto;
}
.menu {
  min-width: 200px;
  max-height: 320px;
  margin: 4px 0;
  padding: 6px 0;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #2c2c2e);
  box-shadow: 0 10px 40px #0004;
  position-area: bottom span-left;
  position-try-fallbacks: flip-block, flip-inline;
}
.menu button {
  position: relative;
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 0 20px 0 40px;
  font: 16px Inter_400Regular;
  text-align: start;
}
.menu [data-selected="true"]::before {
  content: "✓" / "";
  position: absolute;
  left: 16px;
}

.sheet-backdrop {
  padding-top: calc(env(safe-area-inset-top) + 10px);
  background: #00000038;
}
.sheet {
  overflow: clip;
  border-radius: 34px 34px 0 0;
}
.sheet::after {
  content: "";
  position: absolute;
  top: 6px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: light-dark(#b4b4b9, #636366);
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    transition: translate 0.25s ease-out;
    @starting-style {
      translate: 0 100%;
    }
  }
}

.dialog-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0005;
}
.dialog {
  display: grid;
  gap: 8px;
  width: 256px;
  padding: 20px 16px 16px;
  border-radius: 30px;
  background: light-dark(#fafafc, #242426);
}
.dialog h2 {
  margin: 0 8px;
  font: 17px Inter_600SemiBold;
}
.dialog p {
  margin: 0 8px 8px;
  font: 14px/1.4 Inter_400Regular;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.dialog button {
  min-height: 46px;
  border-radius: 23px;
  background: light-dark(#e9e9ec, #3a3a3c);
}
