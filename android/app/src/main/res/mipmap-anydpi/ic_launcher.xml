<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@drawable/ic_launcher_background" />
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
  <!-- The waveform is cut out of the leaf, so the foreground also works as a mask. -->
  <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
