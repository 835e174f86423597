<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="248dp"
    android:height="124dp"
    android:viewportWidth="248"
    android:viewportHeight="124">
    <path
        android:fillColor="@color/panel"
        android:pathData="M16 0h216q16 0 16 16v92q0 16 -16 16h-216q-16 0 -16 -16v-92q0 -16 16 -16z" />
    <path
        android:fillColor="#7DB9F5"
        android:pathData="M32 40h16q12 0 12 12v16q0 12 -12 12h-16q-12 0 -12 -12v-16q0 -12 12 -12z" />
    <path
        android:fillColor="#F5C242"
        android:pathData="M88 40h16q12 0 12 12v16q0 12 -12 12h-16q-12 0 -12 -12v-16q0 -12 12 -12z" />
    <path
        android:fillColor="#5DB872"
        android:pathData="M144 40h16q12 0 12 12v16q0 12 -12 12h-16q-12 0 -12 -12v-16q0 -12 12 -12z" />
    <path
        android:fillColor="#D98AD9"
        android:pathData="M200 40h16q12 0 12 12v16q0 12 -12 12h-16q-12 0 -12 -12v-16q0 -12 12 -12z" />
    <path
        android:strokeColor="@color/text"
        android:strokeWidth="6"
        android:strokeLineCap="round"
        android:pathData="M23 22h52M28 92h24M84 92h24M140 92h24M196 92h24" />
    <path
        android:strokeColor="@color/secondary"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:pathData="M24 105h32M80 105h32M136 105h32M192 105h32" />
</vector>
