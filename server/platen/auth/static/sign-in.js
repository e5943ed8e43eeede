// Ignores a repeated submission. The browser would abandon the response to the
// first one, which has already redeemed or replaced the single-use code.
// After the timeout, a request that stalled can be submitted again.
const RESUBMIT_TIMEOUT_MS = 15000;
let submittedAt = -Infinity;

document.addEventListener('submit', event => {
  if (event.timeStamp - submittedAt < RESUBMIT_TIMEOUT_MS) {
    event.preventDefault();
  } else {
    submittedAt = event.timeStamp;
  }
});

// The back-forward cache restores a page with its script state.
window.addEventListener('pageshow', () => {
  submittedAt = -Infinity;
});
