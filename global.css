@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* A browser keeps a text as wide as its longest word, where a phone breaks the word. */
  :where([dir="auto"]) {
    min-width: 0;
  }

  /* A switch is drawn smaller than a thumb needs. */
  input[role="switch"] {
    inset: -12px -4px !important;
    width: 48px !important;
    height: 44px !important;
  }

  /* The status picker takes no class names. The view around it draws its focus ring. */
  select {
    font-size: 17px !important;
    font-weight: 600;
    outline: none;
  }
}
