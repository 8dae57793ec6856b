<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/black" />
    <item android:drawable="@drawable/ic_mark" android:width="192dp" android:height="192dp" android:gravity="center" />
</layer-list>
