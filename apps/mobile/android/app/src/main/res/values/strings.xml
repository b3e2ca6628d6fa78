<resources>
  <string name="app_name" translatable="false">Xóm Nhỏ</string>
</resources>
