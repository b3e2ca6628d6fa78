<!-- Android draws only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="120"
  android:viewportHeight="120">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M55,13Q60,9.5 65,13C70,17 75,21 80,24.5V20Q80,17 83,17H89Q92,17 92,20V33.5C98,37.5 104,41 110,43Q115,45 112,50Q107,58 98,55Q89,63 79,56Q69.5,63 60,56Q50.5,63 41,56Q31,63 22,55Q13,58 8,50Q5,45 10,43C26,38 42,24 55,13Z" />
  <path
    android:fillColor="#FFFFFFFF"
    android:fillType="evenOdd"
    android:pathData="M21,61Q31,68 41,62Q50.5,68 60,62Q69.5,68 79,62Q89,68 99,61V84C99,96 92,102 81,102H51L33,114C31,115 30,114 30.5,112L32,101C25,98 21,93 21,84ZM37,78a5,6 0 1,0 10,0a5,6 0 1,0 -10,0ZM73,78a5,6 0 1,0 10,0a5,6 0 1,0 -10,0ZM52,84H68C68,91 64,94 60,94C56,94 52,91 52,84Z" />
</vector>
