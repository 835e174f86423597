@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-SemiBold;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}
