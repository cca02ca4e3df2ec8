<!-- Generated from src/assets/logo.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="1024" android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512"
        android:scaleX="0.7" android:scaleY="0.7">
        <path android:fillColor="#FFF" android:fillType="evenOdd" android:pathData="M280 500a86 86 0 0 0 52-24 86 86 0 0 0 120 0 86 86 0 0 0 120 0 86 86 0 0 0 120 0 86 86 0 0 0 52 24v30c0 130-122 246-210 318a35 35 0 0 1-44 0c-88-72-210-188-210-318zM512 540c-22 22-68 36-68 84v66a12 12 0 0 0 12 12h112a12 12 0 0 0 12-12v-66c0-48-46-62-68-84z" />
        <path android:fillColor="#FFF" android:fillType="evenOdd" android:pathData="M382 208h88l-18 174v32a60 60 0 0 1-120 0v-32zM642 208h-88l18 174v32a60 60 0 0 0 120 0v-32z" />
        <path android:fillColor="#FBBF24" android:fillType="evenOdd" android:pathData="M322 208h61l-50 174v32a60.5 60 0 0 1-121 0v-22a48 48 0 0 1 5-21l69-141a40 40 0 0 1 36-22zM469 208h86l18 174v32a61 60 0 0 1-122 0v-32zM702 208h-61l50 174v32a60.5 60 0 0 0 121 0v-22a48 48 0 0 0-5-21l-69-141a40 40 0 0 0-36-22z" />
    </group>
</vector>
