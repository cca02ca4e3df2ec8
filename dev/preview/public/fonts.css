@font-face {
  font-family: 'Mukta-Regular';
  src: url('/fonts/Mukta-Regular.ttf');
}

@font-face {
  font-family: 'Mukta-SemiBold';
  src: url('/fonts/Mukta-SemiBold.ttf');
}

@font-face {
  font-family: 'Mukta-ExtraBold';
  src: url('/fonts/Mukta-ExtraBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/fonts/MaterialDesignIcons.ttf');
}
