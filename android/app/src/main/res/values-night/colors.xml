<resources>
    <color name="page">#0D112B</color>
</resources>
