<resources>
    <color name="brand">#1B5741</color>
    <color name="page">#F7F8FA</color>
</resources>
