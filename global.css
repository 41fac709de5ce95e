@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser the router takes a covered screen out of the layout. Its lists then measure their rows and their scroll
   as 0, and come back with the wrong rows drawn. This keeps the layout, as a phone does, and does no more work on it. */
.screen-stack > * > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
