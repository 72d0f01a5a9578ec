@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../../assets/fonts/BricolageGrotesque-Medium.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-ExtraBold;
  src: url('../../assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* Mirrored, like a phone's front camera. */
.camera {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}
