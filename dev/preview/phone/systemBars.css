/* A tall frame is a phone with a notch and a home indicator; a short one has a home button. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-center: 26px;
  --status-margin: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-center: 11px;
    --status-margin: 10px;
  }

  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  pointer-events: none;
}

.status-time {
  transform: translate(var(--status-margin), var(--status-center));
}

.status-icon {
  transform: translate(calc(100vw - var(--status-margin) - 48px), var(--status-center));
}

.home-indicator {
  transform: translate(50vw, 100vh);
}
