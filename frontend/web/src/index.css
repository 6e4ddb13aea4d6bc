@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    @apply scroll-pt-20;
  }

  body {
    @apply break-words bg-page text-sm text-foreground antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .control {
    @apply block min-h-10 w-full rounded-xl border bg-input px-3 py-2 text-foreground placeholder:text-secondary;
    @apply focus-visible:-outline-offset-1 disabled:opacity-60;
    @apply aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger;
  }

  .anchored-menu {
    @apply z-[1100] my-1 rounded-xl border bg-card p-1 shadow-xl;
  }

  /* A fixed position lets a menu extend past a scrolling dialog, above a map's controls. */
  @supports (position-anchor: --menu) {
    .anchored-menu {
      position: fixed;
      top: anchor(bottom);
      left: anchor(left);
      width: anchor-size(width);
      position-try-fallbacks: flip-block;
    }
  }

  @supports not (position-anchor: --menu) {
    .anchored-menu {
      @apply absolute inset-x-0 top-full;
    }

    /* A dialog would clip a floating menu, so it grows around it. */
    dialog .anchored-menu {
      @apply static shadow-none;
    }
  }

  .data-table {
    @apply w-full;
  }

  .data-table :where(th, td) {
    @apply max-w-xs px-3 py-2.5 first:pl-card last:pr-card;
  }

  .data-table :where(thead th) {
    @apply bg-page text-caption font-semibold text-secondary;
  }

  .data-table :where(tbody, tfoot) tr {
    @apply border-t;
  }

  .link {
    @apply rounded-sm font-medium text-primary underline-offset-2 hover:underline;
  }

  /* Color alone does not set a link apart from the sentence around it. */
  p .link {
    @apply underline;
  }
}
