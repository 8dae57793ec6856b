<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#e0ad5c" android:pathData="M30.24,51.28h6.79v5.43h-6.79zM37.03,64.86h6.79v5.43h-6.79zM43.82,44.5h6.79v5.43h-6.79zM50.61,71.65h6.79v5.43h-6.79zM57.39,30.92h6.79v5.43h-6.79zM64.18,37.71h6.79v5.43h-6.79zM70.97,58.07h6.79v5.43h-6.79z" />
</vector>
