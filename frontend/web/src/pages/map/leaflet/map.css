.map-canvas .leaflet-container {
  @apply bg-input font-sans text-sm -outline-offset-2;
}

.map-canvas .leaflet-container[data-variant='editor'] {
  @apply cursor-crosshair;
}

.map-canvas .map-grid .leaflet-tile {
  background-image:
    linear-gradient(rgb(var(--color-border)) 1px, transparent 0),
    linear-gradient(90deg, rgb(var(--color-border)) 1px, transparent 0);
  background-size: 64px 64px;
}

.map-canvas .leaflet-bar {
  @apply overflow-hidden rounded-xl border border-border shadow-soft;
}

.map-canvas .leaflet-bar a {
  @apply border-border bg-card text-foreground hover:bg-input;
}

.map-canvas .leaflet-control-scale-line {
  @apply border-secondary bg-card text-foreground;
  text-shadow: none;
}

.map-canvas :is(.leaflet-popup-content-wrapper, .leaflet-popup-tip) {
  @apply border bg-card text-foreground;
}

.map-canvas .leaflet-popup-content {
  @apply m-0 text-sm;
}

.map-canvas .leaflet-popup-content a {
  @apply text-primary;
}

.map-canvas path.leaflet-interactive:focus {
  outline: none;
}
