<resources>
  <color name="background">#1B1722</color>
  <color name="accent_text">#8FE6C9</color>
</resources>
