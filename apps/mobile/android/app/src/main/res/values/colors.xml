<!-- Values of the packages/design tokens, for what Android draws outside React Native. -->
<resources>
  <color name="background">#FFF9F2</color>
  <color name="accent_text">#0B7059</color>
  <color name="ic_launcher_background">#82DFC0</color>
</resources>
