<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#ffffff" android:pathData="M1.5,10.8h3v2.4h-3zM4.5,16.8h3v2.4h-3zM7.5,7.8h3v2.4h-3zM10.5,19.8h3v2.4h-3zM13.5,1.8h3v2.4h-3zM16.5,4.8h3v2.4h-3zM19.5,13.8h3v2.4h-3z" />
</vector>
