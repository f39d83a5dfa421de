/* react-native-web ignores `thumbColor` while a switch is on; both phones apply it. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
