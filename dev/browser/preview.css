/* react-native-web ignores `thumbColor` while a switch is on; both phones apply it. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* A phone keeps a covered screen's layout. With `display: none`, FlashList measures every row as 0 high. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
